<resources>
    <string name="app_name">Placard</string>
</resources>
