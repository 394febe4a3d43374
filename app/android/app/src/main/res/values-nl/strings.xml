<resources>
    <string name="launcher_name">OV België</string>
</resources>
