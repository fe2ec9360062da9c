import app.quipstash.sharecard.inbox.ShareDraft
import app.quipstash.sharecard.inbox.SharedContent
import java.io.File

/** Arguments: the share directory, `save` or `cancel`, the shared text, and the paths of the shared files. */
fun main(arguments: Array<String>) {
    val (shareDirectory, action, text) = arguments
    val draft = ShareDraft(File(shareDirectory), System.currentTimeMillis())
    val results = arguments.drop(3).map(::File).map { source ->
        runCatching { source.inputStream().use { draft.storeFile(source.name, source.extension == "mp4", it) } }
    }
    val content = SharedContent(text, results)
    // The card encodes its manifest with Android's org.json, which the JVM lacks.
    if (action == "save" && content.canSave) draft.commitManifest("{}", content.files)
    draft.discardUnlessCommitted()
    println("[${content.canSave}, ${content.tooLargeCount}, ${content.unreadableCount}]")
}
