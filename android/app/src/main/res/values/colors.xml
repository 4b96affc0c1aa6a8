<resources>
    <color name="background">#F7F5F0</color>
    <color name="primary">#4B3FD6</color>
    <color name="ic_launcher_background">#4B3FD6</color>
</resources>
