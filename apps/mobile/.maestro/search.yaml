appId: com.placardnyc.app
name: Search, read a report and find the search again
---
- launchApp:
    clearState: true
- tapOn: 'Search restaurants|Name, food, area or address'
- inputText: pizza
- pressKey: Enter
- tapOn: '.*, grade A, .*'
- assertVisible: '(Latest score|Last full inspection).*'
- scrollUntilVisible:
    element: '.*Cycle Inspection.*'
- tapOn: '.*Cycle Inspection.*'
- assertVisible: Action taken
- launchApp
- tapOn: 'Search restaurants|Name, food, area or address'
- assertVisible: pizza
