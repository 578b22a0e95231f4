import app.glassback.device.apps.holdsAnyEntry
import app.glassback.device.apps.sha256
import java.util.zip.ZipEntry
import java.util.zip.ZipOutputStream
import kotlin.io.path.outputStream

fun main() {
  case("an entry is found in any split") { folder ->
    val files = mapOf("base.apk" to "classes.dex", "split.apk" to "lib/libflutter.so").map { (name, entry) ->
      ZipOutputStream(folder.resolve(name).outputStream()).use { it.putNextEntry(ZipEntry(entry)) }
      "$folder/$name"
    }
    holdsAnyEntry(files, listOf("assets/www", "lib/libflutter.so")) shouldBe true
    holdsAnyEntry(files, listOf("assets/www")) shouldBe false
  }
  case("a fingerprint is SHA-256 in pairs of hex digits") {
    sha256("abc".toByteArray()).take(17) shouldBe "BA:78:16:BF:8F:01"
  }
}
