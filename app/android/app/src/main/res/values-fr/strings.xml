<resources>
    <string name="launcher_name">Transports BE</string>
</resources>
