<resources>
    <color name="background">#F5F1E9</color>
    <color name="accent">#066A86</color>
</resources>
