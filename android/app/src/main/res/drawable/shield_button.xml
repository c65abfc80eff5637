<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="?android:attr/colorControlHighlight">
    <item>
        <shape>
            <corners android:radius="10dp" />
            <solid android:color="@color/accent" />
        </shape>
    </item>
</ripple>
