appId: com.placardnyc.app
name: Open a restaurant from Poor Scores
---
- launchApp:
    clearState: true
- tapOn: 'Grade Updates.*'
- tapOn: Poor Scores
- tapOn: '.*C.range, \d+.points.*'
- assertVisible: '(Latest score|Last full inspection).*'
