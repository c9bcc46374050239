<resources>
    <string name="app_name">Edgehelm</string>
</resources>
