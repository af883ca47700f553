<data-extraction-rules>
    <!-- Work photos never reach the user's personal Google account. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>

    <!--
        A direct transfer to the user's next phone keeps the photos. The session token is left out,
        because its encryption key cannot leave this phone.
    -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
