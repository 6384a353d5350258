<resources>
  <string name="app_name">Local Plans</string>
</resources>
