appId: com.placardnyc.app
name: Remove a favorite with its button, undo that, and remove it with a swipe
---
- runFlow: subflows/save-and-sign-up.yaml
- tapOn: No thanks
- assertVisible: Saved
- launchApp
- tapOn: 'Favorites.*'
- tapOn: 'Remove .* from Favorites'
- tapOn: Undo
- swipe:
    from:
      text: '.*, grade A, .*'
    direction: LEFT
- tapOn: 'Remove (?!.* from Favorites).*'
- assertVisible: Tap the heart on a restaurant to save it.
