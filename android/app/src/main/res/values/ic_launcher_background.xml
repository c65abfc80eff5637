<resources>
    <color name="ic_launcher_background">#096B62</color>
</resources>
