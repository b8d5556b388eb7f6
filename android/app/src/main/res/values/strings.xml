<resources>
    <string name="app_name">Gigtill</string>
</resources>
