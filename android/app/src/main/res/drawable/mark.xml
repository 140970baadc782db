<!-- Written by `npm run icons` from core/brand.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="176"
    android:viewportHeight="176">
    <group android:translateX="38" android:translateY="38">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M20 60a10 10 0 0 1 20 0v16h3a3 3 0 0 1 0 6H17a3 3 0 0 1 0-6h3zM26.5 60a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0zM34.5 48.4L70.6 18.1a6 6 0 0 1 7.7 9.2L42.3 57.5a12.5 12.5 0 0 0-7.8-9.1zM44.5 43l4.2-3.5l7.4 3.4l-4.2 3.5zM54.4 34.7l4.2-3.5l7.4 3.4l-4.2 3.5zM64.4 26.3l4.2-3.5l7.4 3.4l-4.2 3.5z" />
    </group>
</vector>
