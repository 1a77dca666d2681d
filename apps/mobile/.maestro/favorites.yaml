appId: com.placardnyc.app
name: Save while signed out, sign up, swipe to remove and delete the account
---
- launchApp:
    clearState: true
- openLink: placard://?q=pizza
- tapOn: '.*Pizza, grade A.*'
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
- assertVisible: Saved
- launchApp
- tapOn: 'Favorites.*'
- swipe:
    from:
      text: '.*Pizza, grade A.*'
    direction: LEFT
- tapOn: 'Remove .*'
- assertVisible: Tap the heart on a restaurant to save it.
- tapOn: 'Profile.*'
- scrollUntilVisible:
    element: Delete account
- tapOn: Delete account
- tapOn: Delete for good
- assertVisible: Your account was deleted.
