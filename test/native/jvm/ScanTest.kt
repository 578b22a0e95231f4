import app.glassback.device.junk.Scan
import app.glassback.device.junk.Scanner
import app.glassback.device.missing
import java.nio.file.Path
import kotlin.io.path.createParentDirectories
import kotlin.io.path.createSymbolicLinkPointingTo
import kotlin.io.path.deleteExisting
import kotlin.io.path.exists
import kotlin.io.path.moveTo
import kotlin.io.path.writeText

private fun Path.file(name: String): Path = resolve(name).createParentDirectories().apply { writeText("12345") }

private fun scan(folder: Path, limit: Int = 10): Scan =
  Scanner("""\.apk$""", "backup", limit) {}.scan(folder.resolve("cache"), listOf(folder.resolve("card")))

private fun Scan.names() = (describe()["files"] as List<*>).map { (it as Map<*, *>)["relativePath"] }.toSet()

fun main() {
  case("a scan takes the own cache and wanted files, but nothing that is spared") { folder ->
    listOf(
      "cache/a.tmp",
      "cache/b.backup.apk",
      "card/sub/c.APK",
      "card/d.jpg",
      "card/Backup/e.apk",
    ).forEach(folder::file)
    scan(folder).names() shouldBe setOf("a.tmp", "sub/c.APK")
  }
  case("a scan follows no link") { folder ->
    folder.file("card/a.apk")
    val outside = folder.file("outside/b.apk")
    folder.resolve("card/link.apk").createSymbolicLinkPointingTo(outside)
    folder.resolve("card/door").createSymbolicLinkPointingTo(outside.parent)
    scan(folder).names() shouldBe setOf("a.apk")
  }
  case("a scan says when it stopped at its limit") { folder ->
    repeat(3) { folder.file("card/$it.apk") }
    scan(folder, limit = 2).let { it.names().size to it.describe()["truncated"] } shouldBe (2 to true)
    scan(folder, limit = 3).describe()["truncated"] shouldBe false
  }
  case("a scanned file is deleted and counted once") { folder ->
    val file = folder.file("card/a.apk")
    val scan = scan(folder)
    scan.delete("$file") shouldBe 5L
    file.exists() shouldBe false
    scan.delete("$file") shouldBe missing("changed")
  }
  case("a path that the scan did not give is refused") { folder ->
    val kept = listOf("card/photo.jpg", "outside/b.apk", "card/a.apk").map(folder::file)
    val scan = scan(folder)
    val later = folder.file("card/later.apk")
    for (path in listOf("${kept[0]}", "$folder/card/../outside/b.apk", "$folder/card", "$later")) {
      scan.delete(path) shouldBe missing("changed")
    }
    (kept.all { it.exists() } && later.exists()) shouldBe true
  }
  case("a file that has become a link is refused") { folder ->
    val file = folder.file("card/a.apk")
    val scan = scan(folder)
    file.deleteExisting()
    file.createSymbolicLinkPointingTo(folder.file("outside/a.apk"))
    scan.delete("$file") shouldBe missing("changed")
    file.exists() shouldBe true
  }
  case("a file whose folder now leads out of the roots is refused") { folder ->
    val file = folder.file("card/sub/a.apk")
    val scan = scan(folder)
    file.parent.createSymbolicLinkPointingTo(file.parent.moveTo(folder.resolve("outside")))
    scan.delete("$file") shouldBe missing("changed")
    folder.resolve("outside/a.apk").exists() shouldBe true
  }
  case("a file that was rewritten after the scan is refused") { folder ->
    val file = folder.file("card/a.apk")
    val scan = scan(folder)
    file.writeText("a newer version")
    scan.delete("$file") shouldBe missing("changed")
  }
}
