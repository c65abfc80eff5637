<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="16dp">

        <include layout="@layout/shield_glyph" />

        <TextView
            android:id="@+id/shield_title"
            style="@style/ShieldText"
            android:layout_marginTop="20dp"
            android:textColor="@color/ink"
            android:textSize="22sp" />

        <TextView
            android:id="@+id/shield_subject"
            style="@style/ShieldText"
            android:ellipsize="end"
            android:maxLines="3"
            android:textColor="@color/ink"
            android:textSize="17sp" />

        <TextView android:id="@+id/shield_until" style="@style/ShieldText" />

        <TextView android:id="@+id/shield_reason" style="@style/ShieldText" android:textSize="13sp" />

        <Button
            android:id="@+id/shield_button"
            style="@style/ShieldText"
            android:layout_marginTop="24dp"
            android:background="@drawable/shield_button"
            android:minWidth="200dp"
            android:minHeight="48dp"
            android:paddingHorizontal="24dp"
            android:stateListAnimator="@null"
            android:textAllCaps="false"
            android:textColor="@color/on_accent" />
    </LinearLayout>
</ScrollView>
