<!-- The Keystore key stays on the old device, so a copy of this file could not be decrypted. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="sharedpref" path="RN_ENCRYPTED_STORAGE_SHARED_PREF.xml" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="sharedpref" path="RN_ENCRYPTED_STORAGE_SHARED_PREF.xml" />
    </device-transfer>
</data-extraction-rules>
