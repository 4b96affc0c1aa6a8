<resources>
    <color name="background">#11121E</color>
    <color name="primary">#A59DFF</color>
</resources>
