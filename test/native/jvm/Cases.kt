import java.nio.file.Files
import java.nio.file.Path

/** Runs one case in a folder of its own, and prints its outcome for kotlin.test.mjs to report. */
fun case(name: String, body: (folder: Path) -> Unit) {
  val folder = Files.createTempDirectory("glassback").toRealPath()
  val failure = runCatching { body(folder) }.exceptionOrNull()
  Files.walk(folder).use { paths -> paths.sorted(Comparator.reverseOrder()).forEach(Files::delete) }
  println("$name\t${failure?.toString()?.replace('\n', ' ') ?: "ok"}")
}

infix fun Any?.shouldBe(expected: Any?) = check(this == expected) { "expected <$expected> but was <$this>" }
