appId: com.placardnyc.app
---
- openLink: ${URL}
# iOS asks before it first opens a custom scheme.
- runFlow:
    when:
      platform: iOS
      visible: 'Open in .Placard.*'
    commands:
      - tapOn: Open
