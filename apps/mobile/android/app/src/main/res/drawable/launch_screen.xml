<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/window_background" />
    <item
        android:width="72dp"
        android:height="72dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
