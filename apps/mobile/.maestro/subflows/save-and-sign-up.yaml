appId: com.placardnyc.app
---
- launchApp:
    clearState: true
- tapOn: 'Search restaurants|Name, food, area or address'
- inputText: pizza
- pressKey: Enter
- tapOn: '.*, grade A, .*'
- scrollUntilVisible:
    element: Save
- tapOn: Save
- tapOn: Sign up
- tapOn:
    text: Email
    index: 1
- inputRandomEmail
- pressKey: Enter
- inputRandomText:
    length: 16
- pressKey: Enter
- assertVisible: 'Get alerts about your favorites\?'
