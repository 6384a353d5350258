<resources>
  <color name="navy">#2C3D5B</color>
</resources>
