import kotlinx.coroutines.runBlocking
import kotlinx.coroutines.withTimeout
import java.io.File

fun <T> expect(
    actual: T,
    expected: T,
    what: String,
) = check(actual == expected) { "$what\n  expected: $expected\n  actual:   $actual" }

fun main(args: Array<String>) {
    val vectors = File(args[0])
    val instants = checkVectors(vectors)
    checkWriting(File(vectors, "../kotlin-written"))
    checkSizes()
    runBlocking { withTimeout(60_000) { checkBilling() } }
    println("Kotlin: $instants widget instants, the file, the sizes and billing pass.")
}
