appId: com.placardnyc.app
name: Accept the alert offer after a first save
---
- runFlow: subflows/save-and-sign-up.yaml
- tapOn: Turn on alerts
- assertVisible: 'Open the link we sent to .* to start alerts\.'
