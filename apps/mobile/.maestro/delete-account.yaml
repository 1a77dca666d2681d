appId: com.placardnyc.app
name: Delete an account
---
- runFlow: subflows/save-and-sign-up.yaml
- launchApp
- tapOn: 'Profile.*'
- scrollUntilVisible:
    element: Delete account
    centerElement: true
- tapOn: Delete account
- tapOn: Delete for good
- assertVisible: Your account was deleted.
