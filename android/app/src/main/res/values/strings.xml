<resources>
    <string name="app_name">Probability Lab</string>
</resources>
