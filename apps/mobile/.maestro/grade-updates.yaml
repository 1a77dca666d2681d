appId: com.placardnyc.app
name: List recent closures in Brooklyn
---
- launchApp:
    clearState: true
- tapOn: 'Grade Updates.*'
- tapOn: Recently Closed
- tapOn: Brooklyn
- assertVisible: '.*Closed.*, Brooklyn'
