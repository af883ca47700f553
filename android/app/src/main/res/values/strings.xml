<resources>
    <string name="app_name" translatable="false">Jobroll</string>
</resources>
