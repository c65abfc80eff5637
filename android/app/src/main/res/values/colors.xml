<!-- From src/theme/light.ts. -->
<resources>
    <color name="page">#F4F6F6</color>
    <color name="ink">#101617</color>
    <color name="quiet">#566163</color>
    <color name="accent">#096B62</color>
    <color name="accent_tint">#1A096B62</color>
    <color name="on_accent">#FFFFFF</color>
</resources>
