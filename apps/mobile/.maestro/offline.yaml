appId: com.placardnyc.app
name: Search with a typo in airplane mode
tags:
  - android
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp:
    clearState: true
- tapOn: 'Profile.*'
- extendedWaitUntil:
    visible: 'Records of .*'
    timeout: 120000
- setAirplaneMode: enabled
- launchApp
- tapOn: 'Search restaurants|Name, food, area or address'
- inputText: pizzq
- extendedWaitUntil:
    visible: '.*, grade A, .*'
    timeout: 30000
- assertVisible: 'Offline.*'
