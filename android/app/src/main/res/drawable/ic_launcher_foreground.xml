<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="14" android:translateY="14.4">
        <path
            android:pathData="M4 3.4h6.9v3.4H4zM13.1 3.4H20v3.4h-6.9zM4 9h2.4v3.4H4.1L4 11zM8.6 9h6.8v3.4H8.6zM17.6 9H20v2l-0.1 1.4h-2.3zM4.7 14.6h6.2v6.2c-3-1.3-5.2-3.4-6.2-6.2zM13.1 14.6h6.2c-1 2.8-3.2 4.9-6.2 6.2z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
    </group>
</vector>
