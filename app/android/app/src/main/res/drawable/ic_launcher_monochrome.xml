<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M46,30h16a10,10 0 0,1 10,10v23a7,7 0 0,1 -7,7h-22a7,7 0 0,1 -7,-7v-23a10,10 0 0,1 10,-10zM43.5,41h21a3,3 0 0,1 3,3v8a4,4 0 0,1 -4,4h-19a4,4 0 0,1 -4,-4v-8a3,3 0 0,1 3,-3zM41.75,63a2.75,2.75 0 1,0 5.5,0a2.75,2.75 0 1,0 -5.5,0zM60.75,63a2.75,2.75 0 1,0 5.5,0a2.75,2.75 0 1,0 -5.5,0zM47,33.5h14a2.25,2.25 0 0,1 0,4.5h-14a2.25,2.25 0 0,1 0,-4.5z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="3.5" android:strokeLineCap="round" android:pathData="M45,73.5l-4,5M63,73.5l4,5" />
</vector>
