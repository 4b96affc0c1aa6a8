<resources>
    <string name="app_name">ProbabilityLab</string>
</resources>
