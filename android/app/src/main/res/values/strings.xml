<resources>
    <string name="app_name">Cauce</string>
</resources>
