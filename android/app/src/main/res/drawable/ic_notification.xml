<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="1024" android:viewportHeight="1024">
  <path android:pathData="M130,760 L340,520 L466,640 L730,264 L894,504" android:strokeColor="#FFFFFF" android:strokeWidth="110" android:strokeLineCap="round" android:strokeLineJoin="round"/>
</vector>
