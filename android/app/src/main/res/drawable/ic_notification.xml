<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group
        android:translateX="-8"
        android:translateY="-8">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M11,42a3,3 0 0 1 6,0v12a3,3 0 0 1 -6,0z M19,34a4,4 0 0 1 8,0v28a4,4 0 0 1 -8,0z M69,34a4,4 0 0 1 8,0v28a4,4 0 0 1 -8,0z M79,42a3,3 0 0 1 6,0v12a3,3 0 0 1 -6,0z" />
        <path
            android:pathData="M35,49l9,9 17,-20"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
