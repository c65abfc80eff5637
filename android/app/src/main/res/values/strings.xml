<resources>
    <string name="app_name">Hushwall</string>
</resources>
