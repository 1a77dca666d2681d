appId: com.placardnyc.app
name: Search for a cuisine in a neighborhood, and filter by grade in a sheet
---
- launchApp:
    clearState: true
- tapOn: 'Search restaurants|Name, food, area or address'
- inputText: thai astoria
- pressKey: Enter
- assertVisible: '\d+ Thai restaurants? in Astoria'
- tapOn: Grade
- tapOn:
    text: A
    below: Any grade
- assertVisible: 'Grade: Grade A'
- assertVisible: '.*, grade A, .*Astoria, Queens.*'
- assertNotVisible: '.*, grade [BC], .*'
- tapOn: Clear filters
- assertNotVisible: 'Grade: Grade A'
