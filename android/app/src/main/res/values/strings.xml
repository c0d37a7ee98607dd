<resources>
    <string name="app_name">Hilanda</string>
</resources>
