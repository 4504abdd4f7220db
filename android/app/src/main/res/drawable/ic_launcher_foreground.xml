<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
        <path
            android:fillColor="#B1F0F7"
            android:pathData="M11,42a3,3 0 0 1 6,0v12a3,3 0 0 1 -6,0z M19,34a4,4 0 0 1 8,0v28a4,4 0 0 1 -8,0z M69,34a4,4 0 0 1 8,0v28a4,4 0 0 1 -8,0z M79,42a3,3 0 0 1 6,0v12a3,3 0 0 1 -6,0z" />
        <path
            android:pathData="M35,49l9,9 17,-20"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
