appId: com.placardnyc.app
name: Open a link that starts the app, and one that arrives over Sign In
---
- clearState
- stopApp
- runFlow:
    file: subflows/open-link.yaml
    env:
      URL: placard://sign-in
- assertVisible: Sign up
- runFlow:
    file: subflows/open-link.yaml
    env:
      URL: placard://updates?kind=closed
- assertVisible: '.*, Closed by health department.*'
- assertNotVisible: Sign up
