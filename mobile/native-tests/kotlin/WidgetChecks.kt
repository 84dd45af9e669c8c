import com.google.gson.JsonParser
import com.vacationcountdown.app.widget.Countdown
import com.vacationcountdown.app.widget.Face
import com.vacationcountdown.app.widget.Message
import com.vacationcountdown.app.widget.Timeline
import com.vacationcountdown.app.widget.TimelineFile
import com.vacationcountdown.app.widget.WidgetSize
import java.io.File
import java.io.IOException
import kotlin.math.roundToInt

private fun Face.joined(): String =
    when (this) {
        is Message -> {
            "$text|${link.orEmpty()}"
        }

        is Countdown -> {
            val texts = listOf(if (away) "during" else "before", figure, count, label, name, date, note, destination, following)
            (texts + listOf((progress * 1000).roundToInt(), link, spoken)).joinToString("|")
        }
    }

fun checkVectors(root: File): Int =
    JsonParser.parseString(File(root, "vectors.json").readText()).asJsonArray.sumOf { vector ->
        val folder = File(root, vector.asJsonObject["folder"].asString)
        val checks = vector.asJsonObject["checks"].asJsonArray.map { it.asJsonObject }
        val parsed by lazy { Timeline.parse(File(folder, "widget-timeline.json").readText()) }
        checks.forEachIndexed { index, check ->
            val now = check["now"].asLong
            // Reading the file for every instant would take minutes.
            val showing = if (index % 100 == 0) TimelineFile(folder).showing(now) else parsed.at(now)
            expect(showing.face.joined(), check["shown"].asString, "${folder.name} at $now")
            expect(showing.redrawAt, check["next"].takeUnless { it.isJsonNull }?.asLong, "${folder.name}'s alarm at $now")
        }
        checks.size
    }

fun checkWriting(folder: File) {
    folder.mkdirs()
    val file = TimelineFile(folder)
    val stored = File(folder, "widget-timeline.json")
    expect(file.write("東京 🗼"), true, "The first write")
    expect(file.write("東京 🗼"), false, "The same text is not written again")

    stored.inputStream().use { reader ->
        expect(file.write("second"), true, "Another text")
        expect(reader.readBytes().decodeToString(), "東京 🗼", "A reader part-way through keeps the whole old file")
    }

    val inTheWay = File(folder, "widget-timeline.draft").apply { mkdir() }
    expect(runCatching { file.write("third") }.exceptionOrNull() is IOException, true, "A failed write is reported")
    expect(stored.readText(), "second", "A failed write leaves the old file")
    inTheWay.delete()

    repeat(2) { file.clear() }
    expect(folder.list()?.toList(), emptyList(), "Clearing leaves nothing")
    expect(file.showing(0).face, Message.NO_TRIP, "After clearing")
}

/** The cell sizes are a Pixel 4's, from Android's guide to widget layouts. */
fun checkSizes() {
    expect(WidgetSize.fitting(0, 0), WidgetSize.STRIP, "A launcher that gives no size")
    expect(WidgetSize.fitting(269, 51), WidgetSize.STRIP, "2x1 sideways")
    expect(WidgetSize.fitting(130, 102), WidgetSize.COMPACT, "2x1")
    expect(WidgetSize.fitting(130, 220), WidgetSize.SMALL, "2x2")
    expect(WidgetSize.fitting(276, 102), WidgetSize.WIDE, "4x1")
    expect(WidgetSize.fitting(276, 220), WidgetSize.MEDIUM, "4x2")
}
