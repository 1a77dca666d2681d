appId: com.placardnyc.app
name: Search with a typo in airplane mode
tags:
  - android
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp:
    clearState: true
# Leaves time for the directory download, which has no indicator.
- extendedWaitUntil:
    visible: 'Offline.*'
    timeout: 15000
    optional: true
- setAirplaneMode: enabled
- launchApp
- tapOn: 'Search restaurants|Name, address or phone'
- inputText: pizzq
- extendedWaitUntil:
    visible: '.*Pizza, grade A.*'
    timeout: 30000
- assertVisible: 'Offline.*'
