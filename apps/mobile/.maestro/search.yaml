appId: com.placardnyc.app
name: Search, read a report and find the search again
---
- launchApp:
    clearState: true
- tapOn: 'Search restaurants|Name, address or phone'
- inputText: pizza
- pressKey: Enter
- tapOn: '.*Pizza, grade A.*'
- assertVisible: 'Latest score.*'
- scrollUntilVisible:
    element: '.*Cycle Inspection.*'
- tapOn: '.*Cycle Inspection.*'
- assertVisible: Action taken
- launchApp
- tapOn: 'Search restaurants|Name, address or phone'
- assertVisible: pizza
