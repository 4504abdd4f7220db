<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="96"
        android:translateY="96">
        <path android:pathData="M24,0h48a24,24 0 0 1 24,24v48a24,24 0 0 1 -24,24h-48a24,24 0 0 1 -24,-24v-48a24,24 0 0 1 24,-24z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#0095B7"
                    android:endX="96"
                    android:endY="96"
                    android:startColor="#133E87"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>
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
