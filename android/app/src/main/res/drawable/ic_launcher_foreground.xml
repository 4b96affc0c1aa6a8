<!-- Generated from assets/icon/foreground.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path
        android:fillColor="#B4ADF7"
        android:fillType="nonZero"
        android:pathData="M36.7 78.3H83.3V80.5A4.7 4.7 0 0 1 78.6 85.2H41.4A4.7 4.7 0 0 1 36.7 80.5Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="nonZero"
        android:pathData="M51.5 41H68.5A2.5 2.5 0 0 1 68.5 46H67.5V50C67.5 60 76.4 65 82.7 76A4.7 4.7 0 0 1 78.6 83H41.4A4.7 4.7 0 0 1 37.3 76C43.6 65 52.5 60 52.5 50V46H51.5A2.5 2.5 0 0 1 51.5 41Z" />
    <path
        android:fillColor="#DAD6FB"
        android:fillType="nonZero"
        android:pathData="M52.5 46H67.5V48H52.5Z" />
    <path
        android:fillColor="#16B5A0"
        android:fillType="nonZero"
        android:pathData="M41.75 77a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M71.75 77a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z" />
    <path
        android:fillColor="#4B3FD6"
        android:fillType="nonZero"
        android:pathData="M49.25 77a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M49.25 69.5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M64.25 77a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M64.25 69.5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z" />
    <path
        android:fillColor="#FFB02E"
        android:fillType="nonZero"
        android:pathData="M56.75 77a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M56.75 69.5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M56.75 62a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z M56.75 54.5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z" />
    <path
        android:fillColor="#FFB02E"
        android:fillType="nonZero"
        android:pathData="M56.4 34.6a3.6 3.6 0 1 0 7.2 0a3.6 3.6 0 1 0 -7.2 0Z" />
</vector>
