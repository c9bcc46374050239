<resources>
    <color name="background">#151618</color>
    <color name="accent">#3CCFF0</color>
</resources>
