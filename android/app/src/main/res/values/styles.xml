<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <!-- Text fields draw their own border instead of the system's underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/page_background</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Android 12 and later draw the launcher icon on this colour instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page_background</item>
    </style>
</resources>
