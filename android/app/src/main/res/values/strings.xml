<resources>
    <string name="app_name">Dive Logging</string>
</resources>
