<!-- Written by `npm run icons` from core/brand.ts. -->
<resources>
    <color name="brand">#DA1C12</color>
</resources>
