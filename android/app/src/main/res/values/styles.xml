<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The text cursor, its handles and the selection. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Fields draw their own border, so the platform's underline goes. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowDisablePreview">@bool/skip_launch_screen</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:navigationBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/light_theme</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/light_theme</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="ShieldText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginTop">8dp</item>
        <item name="android:gravity">center</item>
        <item name="android:maxWidth">360dp</item>
        <item name="android:textColor">@color/quiet</item>
        <item name="android:textSize">15sp</item>
    </style>
</resources>
