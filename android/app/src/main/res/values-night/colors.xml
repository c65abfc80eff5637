<!-- From src/theme/dark.ts. -->
<resources>
    <color name="page">#0A0D0E</color>
    <color name="ink">#EAEFEF</color>
    <color name="quiet">#94A0A2</color>
    <color name="accent">#45C7B6</color>
    <color name="accent_tint">#2445C7B6</color>
    <color name="on_accent">#04211D</color>
</resources>
