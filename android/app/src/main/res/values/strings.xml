<resources>
    <string name="app_name">Liftlane</string>
</resources>
