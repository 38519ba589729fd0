<resources>
    <string name="app_name">DiveLogging</string>
</resources>
