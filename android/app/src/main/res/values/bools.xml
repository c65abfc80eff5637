<resources>
    <bool name="light_theme">true</bool>

    <!-- Before Android 12, a launch screen would be drawn in the system's theme and not in the chosen one. -->
    <bool name="skip_launch_screen">true</bool>
</resources>
